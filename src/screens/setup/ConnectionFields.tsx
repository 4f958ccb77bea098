import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ServiceConnection } from '../../core/localization/LocalizationService';
import type { ProviderField } from '../../core/localization/providers/Provider';
import {
  PROVIDER_IDS,
  PROVIDERS,
  type ProviderId,
} from '../../core/localization/providers/registry';
import { CONNECTION_FIELD_NAMES } from '../../core/profiles/profileSchema';
import { IconButton } from '../../ui/IconButton';
import { Section } from '../../ui/Section';
import { Tabs } from '../../ui/Tabs';
import { FormTextField } from '../../ui/TextField';
import { SPACING, TYPOGRAPHY } from '../../ui/theme';
import { createDefaultConnection, type ProfileFormState } from './profileFormValues';

const PROVIDER_OPTIONS = PROVIDER_IDS.map((value) => ({ value, label: PROVIDERS[value].label }));

/** The provider choice, and the fields that the chosen provider needs. */
export function ConnectionFields({ form }: { form: ProfileFormState }): ReactNode {
  const { control } = form;
  const provider = useWatch({ control, name: 'provider' });
  const { endpoint, appKey, appSecret } = PROVIDERS[provider].fields;
  // Each provider has its own draft, so that one provider's secret is never sent to another.
  const [drafts, setDrafts] = useState<Partial<Record<ProviderId, ServiceConnection>>>({});

  function selectProvider(nextProvider: ProviderId): void {
    const nextDrafts = { ...drafts, [provider]: { ...form.getValues() } };
    const connection = nextDrafts[nextProvider] ?? createDefaultConnection(nextProvider);
    setDrafts(nextDrafts);
    for (const name of CONNECTION_FIELD_NAMES) {
      form.setValue(name, connection[name], { shouldDirty: true });
    }
    form.clearErrors();
  }

  return (
    <>
      <Section title="Provider">
        <Tabs role="radio" options={PROVIDER_OPTIONS} value={provider} onChange={selectProvider} />
      </Section>
      <FormTextField
        control={control}
        name="endpoint"
        inputMode="url"
        autoCapitalize="none"
        {...endpoint}
      />
      {appKey && (
        <FormTextField control={control} name="appKey" autoCapitalize="none" {...appKey} />
      )}
      {appSecret && <SecretField key={provider} form={form} field={appSecret} />}
    </>
  );
}

function SecretField({ form, field }: { form: ProfileFormState; field: ProviderField }): ReactNode {
  const [isRevealed, setIsRevealed] = useState(false);
  const labelHeight = TYPOGRAPHY.label.lineHeight * useWindowDimensions().fontScale;
  return (
    <View style={styles.secretRow}>
      <View style={styles.secretField}>
        <FormTextField
          control={form.control}
          name="appSecret"
          secureTextEntry={!isRevealed}
          autoCapitalize="none"
          autoComplete="off"
          {...field}
        />
      </View>
      <View style={[styles.revealButton, { marginTop: labelHeight }]}>
        <IconButton
          label={isRevealed ? 'Hide secret' : 'Show secret'}
          icon={isRevealed ? EyeOff : Eye}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  secretRow: { flexDirection: 'row', gap: SPACING.xs },
  secretField: { flex: 1 },
  revealButton: { paddingTop: 6 },
});
