import {
  Button,
  ListCardItem,
  ListRow,
  Screen,
  SectionHeading,
  Sheet,
  Stack,
  Text,
  useCloseSheet,
  useOpenSheet,
  VirtualList,
} from '@covey/mobile/ui';
// `npm run licenses` generates this file.
import licenseList from './licenseList.json';

const NOTICES = licenseList.notices.map((notice) => ({ ...notice, id: notice.name }));

function LicenseSheet({ notice }: { notice: (typeof NOTICES)[number] }): React.JSX.Element {
  const closeSheet = useCloseSheet();

  return (
    <Sheet
      title={notice.name}
      message={`License: ${notice.license}`}
      footer={<Button label="Close" variant="tonal" onPress={() => closeSheet()} />}
    >
      <Text variant="caption">
        {notice.paragraphIndexes.map((index) => licenseList.paragraphs[index]).join('\n\n')}
      </Text>
    </Sheet>
  );
}

export function LicensesScreen(): React.JSX.Element {
  const openSheet = useOpenSheet();

  return (
    <Screen title="Licenses">
      <VirtualList
        data={NOTICES}
        ListHeaderComponent={
          <Stack gap="md">
            <Text variant="bodySmall" tone="textSecondary">
              Covey, its sync engine and its relay are open source under the MIT license.
            </Text>
            <SectionHeading title="Built with" detail={NOTICES.length} />
          </Stack>
        }
        renderItem={({ item: notice, index }) => (
          <ListCardItem
            dividerInset="text"
            isFirst={index === 0}
            isLast={index === NOTICES.length - 1}
          >
            <ListRow
              title={notice.name}
              subtitle={notice.license}
              hasChevron
              onPress={() => openSheet(<LicenseSheet notice={notice} />)}
            />
          </ListCardItem>
        )}
      />
    </Screen>
  );
}
