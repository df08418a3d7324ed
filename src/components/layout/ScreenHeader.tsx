import { router } from 'expo-router';
import { View } from 'react-native';

import { IconButton, type IconButtonProps } from '@/components/controls/IconButton';
import { AppText } from '@/components/display/AppText';

export interface ScreenHeaderProps {
  title: string;
  /** Back by default; null for none. */
  leadingAction?: IconButtonProps | null;
  actions?: IconButtonProps[];
}

/** Goes to Home when the screen was opened by a link and has nothing below it. */
export const navigateBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

const LARGE_TITLE_MAX_LENGTH = 24;

const BACK_ACTION: IconButtonProps = { icon: 'arrow-left', label: 'Back', onPress: navigateBack };

export const ScreenHeader = ({
  title,
  leadingAction = BACK_ACTION,
  actions = [],
}: ScreenHeaderProps) => (
  <View className="min-h-14 flex-row items-center px-1">
    {leadingAction && <IconButton {...leadingAction} />}
    <AppText
      variant={title.length > LARGE_TITLE_MAX_LENGTH ? 'strong' : 'heading'}
      role="heading"
      numberOfLines={2}
      maxFontSizeMultiplier={leadingAction ? 1.4 : 1}
      className={`flex-1 ${leadingAction ? 'pl-1' : 'pl-3'}`}
    >
      {title}
    </AppText>
    {actions.map((action) => (
      <IconButton key={action.label} {...action} />
    ))}
  </View>
);
