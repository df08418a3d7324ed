import { useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/controls/Button';
import { AppText } from '@/components/display/AppText';
import { Icon } from '@/components/display/Icon';
import { Sheet } from '@/components/layout/Sheet';

export interface Status {
  /** Stays the same while the label changes. */
  id: string;
  label: string;
  tone: 'active' | 'idle' | 'warning' | 'danger';
  /** Shown on a tap. */
  explanation: string;
  /** Below the explanation. The sheet closes before `onPress`. */
  actions?: ButtonProps[];
}

// The shapes differ, so that colour never carries the meaning alone.
const TONES = {
  active: { icon: 'circle', size: 11, color: 'accent' },
  idle: { icon: 'circle-outline', size: 11, color: 'secondary' },
  warning: { icon: 'alert', size: 14, color: 'warning' },
  danger: { icon: 'close-circle', size: 14, color: 'danger' },
} as const;

interface StatusIndicatorsProps {
  statuses: Status[];
}

export const StatusIndicators = ({ statuses }: StatusIndicatorsProps) => {
  // A copy, so that the sheet stays readable when a live status changes or disappears.
  const [openStatus, setOpenStatus] = useState<Status | null>(null);

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4 pb-1"
      >
        {statuses.map((status) => (
          <Pressable
            key={status.id}
            role="button"
            aria-label={status.label}
            accessibilityHint="Explains this status"
            onPress={() => setOpenStatus(status)}
            className="min-h-12 justify-center active:opacity-70"
          >
            <View className="min-h-8 flex-row items-center gap-1.5 rounded-full bg-control px-3">
              <AppText variant="caption" isNumeric maxFontSizeMultiplier={1.6}>
                {status.label}
              </AppText>
              <Icon
                name={TONES[status.tone].icon}
                size={TONES[status.tone].size}
                color={TONES[status.tone].color}
              />
            </View>
          </Pressable>
        ))}
      </ScrollView>
      {openStatus && (
        <Sheet
          title={openStatus.label}
          onClose={() => setOpenStatus(null)}
          footer={openStatus.actions?.map((action) => (
            <Button
              key={action.label}
              {...action}
              onPress={() => {
                setOpenStatus(null);
                action.onPress();
              }}
            />
          ))}
        >
          <AppText color="secondary">{openStatus.explanation}</AppText>
        </Sheet>
      )}
    </View>
  );
};
