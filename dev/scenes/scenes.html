<!doctype html>
<!--
  The subjects that the fake camera photographs. The makers are fictitious.
  Each <p> is one recognised line. data-recognized gives a word as text recognition misreads it.
  After an edit, run: npx tsx dev/scenes/renderScenes.ts
-->
<meta charset="utf-8" />
<style>
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    font-family: 'Liberation Sans', Arial, sans-serif;
  }
  section {
    position: relative;
    width: 720px;
    height: 960px;
    overflow: hidden;
  }
  section::after {
    content: '';
    position: absolute;
    inset: 0;
    background: radial-gradient(circle at 35% 30%, #fff2, transparent 45%, #0007);
  }
  p {
    white-space: nowrap;
  }
  .row {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }
  .maker {
    font-size: 36px;
    font-weight: bold;
    letter-spacing: 3px;
  }
  .rivet {
    position: absolute;
    width: 22px;
    height: 22px;
    border-radius: 50%;
    background: radial-gradient(circle at 35% 30%, #fff, #8b8f92 55%, #333);
    box-shadow: 1px 2px 3px #0009;
  }
  .rivet:nth-of-type(odd) {
    left: 10px;
  }
  .rivet:nth-of-type(even) {
    right: 10px;
  }
  .rivet:nth-of-type(-n + 2) {
    top: 10px;
  }
  .rivet:nth-of-type(n + 3) {
    bottom: 10px;
  }

  #nameplate {
    background: repeating-linear-gradient(
      #10304d 0,
      #2c6a9e 16px,
      #1f5482 34px,
      #0a1e31 52px,
      #10304d 72px
    );
  }
  .plate {
    position: absolute;
    left: 55px;
    top: 262px;
    width: 610px;
    padding: 22px 38px 30px;
    border-radius: 14px;
    color: #17191b;
    font-size: 24px;
    rotate: -1.2deg;
    background:
      repeating-linear-gradient(#0000 0 2px, #0000000a 2px 3px),
      linear-gradient(115deg, #b9bdc0, #eceeef 40%, #c9cccf 65%, #a9adb1);
    box-shadow:
      0 0 0 14px #1c4c77,
      0 10px 30px 14px #000a,
      inset 0 0 3px #0008;
  }
  .plate .cells {
    height: 46px;
    padding: 0 12px;
    margin-top: -2px;
    border: 2px solid;
  }
  .plate .ratings {
    display: grid;
    grid-template-columns: 3fr 2fr 2fr 3fr 2.4fr 3fr;
    text-align: center;
  }
  .plate .ratings p {
    line-height: 44px;
    margin: -2px 0 0 -2px;
    border: 2px solid;
  }
  .plate .ratings {
    padding-left: 2px;
  }

  .meter {
    position: absolute;
    left: 40px;
    width: 640px;
    border-radius: 26px;
    font-size: 24px;
  }
  .meter .row {
    position: absolute;
    left: 52px;
    right: 52px;
  }
  .window {
    position: absolute;
    left: 80px;
    top: 380px;
    width: 560px;
    height: 200px;
    background: #000;
    box-shadow:
      0 0 0 12px #24262a,
      0 0 10px 14px #0008;
  }
  .key {
    width: 70px;
    height: 70px;
    border-radius: 50%;
    background: #2f6fb5;
    box-shadow:
      0 4px 6px #0008,
      inset 0 2px 4px #fff6;
  }
  #lcd,
  #blank {
    background: linear-gradient(100deg, #6d7276, #565b60);
  }
  #lcd .meter {
    top: 170px;
    height: 640px;
    color: #23262a;
    background: linear-gradient(#e9e8e2, #cfcec8);
    box-shadow: 0 16px 40px #000a;
  }
  #led {
    background: linear-gradient(100deg, #a5a89f, #898d85);
  }
  #led .meter {
    top: 250px;
    height: 470px;
    color: #d8d8d8;
    background: linear-gradient(#2b2c2f, #18191b);
    box-shadow: 0 10px 24px #000a;
  }
  #led .key {
    height: 44px;
    border-radius: 8px;
    background: #4b4e54;
  }
</style>

<section id="nameplate">
  <div class="plate">
    <i class="rivet"></i><i class="rivet"></i><i class="rivet"></i><i class="rivet"></i>
    <div class="row" style="height: 62px">
      <p class="maker">NORVELT</p>
      <p><b>IE3</b></p>
    </div>
    <div class="row cells">
      <p>3~ Motor</p>
      <p>Type NV3 132M-4</p>
    </div>
    <div class="row cells">
      <p>S/N 004512</p>
      <p>IP55</p>
      <p>Ins.cl. F</p>
    </div>
    <div class="ratings">
      <p>V</p>
      <p>Hz</p>
      <p>kW</p>
      <p>r/min</p>
      <p>A</p>
      <p>cos <span data-recognized="p">φ</span></p>
      <p>400 Y</p>
      <p>50</p>
      <p>7,5</p>
      <p><span data-recognized="145O">1450</span></p>
      <p>14,6</p>
      <p>0,85</p>
    </div>
    <div class="row cells">
      <p>DE 6308-2Z</p>
      <p>NDE 6208-2Z</p>
    </div>
    <div class="row cells">
      <p>Alt. 1,000 m</p>
      <p>Amb. 40°C</p>
      <p>68 kg</p>
    </div>
    <div class="row" style="height: 40px; font-size: 19px">
      <p>IEC 60034-1</p>
      <p>2024-03</p>
    </div>
  </div>
</section>

<section id="lcd">
  <div class="meter">
    <div class="row" style="top: 44px">
      <p class="maker">TERVANE</p>
      <p>Type EM340</p>
    </div>
    <div class="row" style="top: 150px; justify-content: end; font-size: 32px">
      <p><b>kWh</b></p>
    </div>
    <div class="row" style="top: 456px">
      <p>3x230/400 V</p>
      <p>5(100) A</p>
      <p>50 Hz</p>
    </div>
    <div class="row" style="top: 522px">
      <p>No. 20418833</p>
      <div class="key"></div>
    </div>
  </div>
  <div class="window"></div>
</section>

<section id="led">
  <div class="meter">
    <div class="row" style="top: 50px">
      <p class="maker">OSKELL</p>
      <p style="font-size: 40px"><b>V</b></p>
    </div>
    <div class="row" style="top: 384px">
      <p>Model DP96</p>
      <div class="key"></div>
      <div class="key"></div>
      <div class="key"></div>
    </div>
  </div>
  <div class="window"></div>
</section>

<section id="blank"></section>
