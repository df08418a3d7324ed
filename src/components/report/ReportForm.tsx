import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { type ReportOverview, shareReport } from '@/actions/report';
import { updateSetting } from '@/actions/settings';
import { Button } from '@/components/controls/Button';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { TextField } from '@/components/controls/TextField';
import { ListRow } from '@/components/display/ListRow';
import { Section } from '@/components/display/Section';
import { Screen } from '@/components/layout/Screen';
import type { LogFilter } from '@/domain/measurements/logFilter';
import {
  DEFAULT_REPORT_TITLE,
  MAX_REPORT_AUTHOR_LENGTH,
  MAX_REPORT_TITLE_LENGTH,
} from '@/domain/report/report';
import { describeScope } from '@/domain/report/scope';
import { formatNounCount } from '@/domain/text/count';
import { useAction } from '@/hooks/useAction';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';

const PAPER_OPTIONS = [
  { value: 'A4', label: 'A4' },
  { value: 'Letter', label: 'Letter' },
] as const;

interface ReportFormProps extends ReportOverview {
  filter: LogFilter;
}

export const ReportForm = ({ filter, entryCount, jobName }: ReportFormProps) => {
  const services = useServices();
  const preferences = useDisplayPreferences();
  const action = useAction('The report was not made.');
  const [savedAuthor] = useSetting('reportAuthor');
  const [savedPaperSize, setPaperSize] = useSetting('reportPaperSize');
  const [title, setTitle] = useState(jobName ?? '');
  const [author, setAuthor] = useState(savedAuthor);
  const paperSize = savedPaperSize ?? (preferences.unitSystem === 'imperial' ? 'Letter' : 'A4');

  const createReport = async (): Promise<void> => {
    Keyboard.dismiss();
    await updateSetting(services, 'reportAuthor', author.trim());
    await shareReport(services, filter, { title, author, paperSize, preferences });
  };

  return (
    <Screen
      title="PDF report"
      footer={
        <View className="p-4">
          <Button
            label={action.isRunning ? 'Making the report…' : 'Create PDF'}
            icon="export-variant"
            variant="primary"
            isBusy={action.isRunning}
            onPress={() => action.run(createReport)}
          />
        </View>
      }
    >
      <Section>
        <ListRow
          icon="file-chart-outline"
          title={formatNounCount(entryCount, 'reading')}
          subtitle={[jobName, describeScope(filter)].filter(Boolean).join(' · ')}
        />
      </Section>
      <TextField
        label="Title"
        value={title}
        onChangeText={setTitle}
        placeholder={DEFAULT_REPORT_TITLE}
        maxLength={MAX_REPORT_TITLE_LENGTH}
        returnKeyType="done"
      />
      <TextField
        label="Author"
        value={author}
        onChangeText={setAuthor}
        placeholder="Your name or company"
        maxLength={MAX_REPORT_AUTHOR_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
      />
      <SegmentedControl
        label="Paper"
        isLabelVisible
        options={PAPER_OPTIONS}
        value={paperSize}
        onChange={setPaperSize}
      />
      <Section
        title="In the report"
        footer={`Made on this phone, in ${preferences.unitSystem} units.`}
      >
        <ListRow icon="format-list-checks" title="Summary and alert limits" />
        <ListRow icon="chart-line" title="Trends, tables and photos" />
        <ListRow icon="target" title="Flags, calibration and accuracy" />
      </Section>
    </Screen>
  );
};
