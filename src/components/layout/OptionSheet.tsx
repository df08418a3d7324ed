import type { ReactNode } from 'react';

import { AppText } from '@/components/display/AppText';
import { Icon, type IconName } from '@/components/display/Icon';
import { ListRow } from '@/components/display/ListRow';
import { Section } from '@/components/display/Section';

import { Sheet } from './Sheet';

export interface SheetOption {
  label: string;
  description?: string;
  icon?: IconName;
  isSelected?: boolean;
  isDestructive?: boolean;
  onSelect: () => void;
}

interface OptionSheetProps {
  title: string;
  description?: string;
  options: SheetOption[];
  footer?: ReactNode;
  /** Also called before an option's `onSelect`, which may therefore open another sheet. */
  onClose: () => void;
}

/** A list of choices or commands. */
export const OptionSheet = ({ description, options, ...sheetProps }: OptionSheetProps) => (
  <Sheet {...sheetProps}>
    {description ? <AppText color="secondary">{description}</AppText> : null}
    <Section>
      {options.map((option, index) => (
        <ListRow
          key={index}
          title={option.label}
          subtitle={option.description}
          icon={option.icon}
          color={option.isDestructive ? 'danger' : undefined}
          isSelected={option.isSelected}
          accessory={option.isSelected ? <Icon name="check" color="accent" /> : null}
          onPress={() => {
            sheetProps.onClose();
            option.onSelect();
          }}
        />
      ))}
    </Section>
  </Sheet>
);
