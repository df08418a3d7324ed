import type { IconName } from '@/components/display/Icon';
import { ListRow } from '@/components/display/ListRow';
import { Section } from '@/components/display/Section';
import { ACCURACY_NOTICE_POINTS } from '@/domain/accuracyNotice';

const POINT_ICONS: IconName[] = ['cellphone-information', 'target', 'file-document-outline'];

export const NoticePoints = () => (
  <Section>
    {ACCURACY_NOTICE_POINTS.map(({ title, text }, index) => (
      <ListRow key={title} icon={POINT_ICONS[index]} title={title} subtitle={text} />
    ))}
  </Section>
);
