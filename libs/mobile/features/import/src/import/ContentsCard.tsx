import { IMPORT_FORMAT_NAMES, type ImportReport, type ImportSource } from '@covey/importers';
import { formatCount, listRecordCounts, useMemberTerm } from '@covey/mobile/core';
import { accentColors, Card, CountGrid, SummaryRow, Text } from '@covey/mobile/ui';
import FileCheck from 'lucide-react-native/icons/file-check';

const ENTRY_NOUN = { singular: 'entry', plural: 'entries' };

function describeExistingData({ keptCount, extendedCount, hasChanges }: ImportReport): string {
  if (!hasChanges) {
    return 'Everything that Covey can use from this file is here already, or was deleted here.';
  }
  const sentences = [
    keptCount > 0 && `Already in Covey: ${formatCount(keptCount, ENTRY_NOUN)}.`,
    extendedCount > 0 && `Missing details filled in: ${formatCount(extendedCount, ENTRY_NOUN)}.`,
    'Nothing you wrote in Covey is replaced.',
  ];
  return sentences.filter(Boolean).join(' ');
}

export function ContentsCard({
  source,
  report,
}: {
  source: ImportSource;
  report: ImportReport;
}): React.JSX.Element {
  const counts = listRecordCounts(report.addedCounts, useMemberTerm());
  const fallbackTitle = source.format === 'simply-plural-avatars' ? 'Avatars' : 'Your system';

  return (
    <Card gap="lg">
      <SummaryRow
        icon={FileCheck}
        color={accentColors.violet}
        title={source.data.system.name ?? fallbackTitle}
        detail={`From ${IMPORT_FORMAT_NAMES[source.format]}`}
      />
      {counts.length > 0 && <CountGrid counts={counts} />}
      <Text variant="caption" tone="textSecondary">
        {describeExistingData(report)}
      </Text>
    </Card>
  );
}
