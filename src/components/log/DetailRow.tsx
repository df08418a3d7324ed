import { AppText } from '@/components/display/AppText';
import { ListRow } from '@/components/display/ListRow';

interface DetailRowProps {
  label: string;
  caption?: string;
  text: string;
}

/** A row whose value matters more than its label. The value can be selected and copied. */
export const DetailRow = ({ label, caption, text }: DetailRowProps) => (
  <ListRow
    title={label}
    subtitle={caption}
    color="secondary"
    accessory={
      <AppText variant="strong" isNumeric selectable className="max-w-[60%] text-right">
        {text}
      </AppText>
    }
  />
);
