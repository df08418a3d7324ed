import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface SectionProps {
  title?: string;
  /** An explanation below the card. */
  footer?: string;
  children: ReactNode;
}

/** A titled card whose rows are separated by hairlines. */
export const Section = ({ title, footer, children }: SectionProps) => (
  <View className="gap-2">
    {title !== undefined && (
      <AppText variant="label" color="secondary" role="heading" className="pt-1">
        {title}
      </AppText>
    )}
    <View className="overflow-hidden rounded-2xl bg-surface">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View className="mx-4 h-px bg-border" />}
          {row}
        </Fragment>
      ))}
    </View>
    {footer !== undefined && (
      <AppText variant="label" weight="regular" color="secondary">
        {footer}
      </AppText>
    )}
  </View>
);
