import {
  useAuthentication,
  useDeviceServices,
  useRecordStore,
  type ScreenProps,
} from '@covey/mobile/core';
import { Button, FormScreen, FormTextField, Row, Spinner, Text } from '@covey/mobile/ui';
import { setCustomRelayUrl } from '@covey/storage';
import { parseRelayUrl } from '@covey/sync';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { PAIRING_AUTHENTICATION_PROMPT } from '../pairing/useShowPairingCode';
import { rethrowWithUserText } from '../status/syncErrorText';
import { useSyncService } from '../SyncProvider';
import { ConnectionTest } from './ConnectionTest';
import { useChosenRelayUrl } from './useChosenRelayUrl';

export function RelayFormScreen({
  navigation,
  route,
}: ScreenProps<'RelayForm'>): React.JSX.Element {
  const { enablesSync } = route.params;
  const store = useRecordStore();
  const service = useSyncService();
  const authenticateUser = useAuthentication();
  const { defaultRelayUrl, isHttpRelayAllowed } = useDeviceServices().buildSettings;
  const form = useForm({ defaultValues: { relayUrl: useChosenRelayUrl() ?? '' } });
  const address = useWatch({ control: form.control, name: 'relayUrl' });
  const { isSubmitting } = useFormState({ control: form.control });

  /** Resolves to whether the pairing screen follows. */
  const saveRelay = async (values: { relayUrl: string }): Promise<boolean> => {
    const relayUrl = parseRelayUrl(values.relayUrl, isHttpRelayAllowed);
    setCustomRelayUrl(store, relayUrl === defaultRelayUrl ? null : relayUrl);
    if (!enablesSync || !(await authenticateUser(PAIRING_AUTHENTICATION_PROMPT))) return false;
    await service.enableSync(relayUrl).catch(rethrowWithUserText);
    return true;
  };

  const leaveScreen = (showsPairingCode: boolean): void => {
    if (!navigation.isFocused()) return;
    if (showsPairingCode) navigation.replace('PairDevice');
    else navigation.goBack();
  };

  return (
    <FormScreen
      title="Custom relay"
      form={form}
      saveLabel={enablesSync ? 'Enable' : 'Save'}
      onSave={saveRelay}
      onSaved={leaveScreen}
    >
      <Text variant="bodySmall" tone="textSecondary">
        A relay is a small server that passes encrypted changes between your devices. You can run
        your own, or use one that someone runs for you. It can’t read your data.
      </Text>
      <FormTextField
        control={form.control}
        name="relayUrl"
        label="Relay address"
        placeholder="https://relay.example.org"
        inputMode="url"
        enterKeyHint="done"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={enablesSync}
      />
      {isSubmitting && enablesSync ? (
        <Row gap="sm" justify="center">
          <Spinner />
          <Text tone="textSecondary">Turning on sync</Text>
        </Row>
      ) : (
        <ConnectionTest address={address} />
      )}
      {defaultRelayUrl !== null && address !== defaultRelayUrl && (
        <Button
          label="Use the default relay"
          variant="text"
          onPress={() =>
            form.setValue('relayUrl', defaultRelayUrl, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
    </FormScreen>
  );
}
