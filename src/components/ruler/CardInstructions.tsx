import { AppText } from '@/components/display/AppText';
import { Icon } from '@/components/display/Icon';
import type { CardSide } from '@/domain/ruler/scale';

interface CardInstructionsProps {
  cardSide: CardSide;
  lengthText: string;
}

export const CardInstructions = ({ cardSide, lengthText }: CardInstructionsProps) => (
  <>
    <Icon name="credit-card-outline" size={36} color="accent" />
    <AppText variant="strong" role="heading">
      Bank card check
    </AppText>
    <AppText variant="label" weight="regular" color="secondary">
      {`Lay the ${cardSide.name} side of a bank card along the ticks. Move A and B to its ends.`}
    </AppText>
    <AppText variant="value">{lengthText}</AppText>
  </>
);
