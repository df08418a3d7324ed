import 'react-native-gesture-handler/jestSetup';

import { resetControls } from '../../dev/simulator/controls';
import { resetStores } from './resetStores';

beforeEach(() => {
  resetStores();
  resetControls();
});
