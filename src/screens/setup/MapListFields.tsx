import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { PROVIDERS } from '../../core/localization/providers/registry';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { IconButton } from '../../ui/IconButton';
import { RowSection, Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { FormTextField } from '../../ui/TextField';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme';
import { EMPTY_MAP, type ProfileFormState } from './profileFormValues';

export function MapListFields({ form }: { form: ProfileFormState }): ReactNode {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'maps' });
  return (
    <Section title="Maps">
      {fields.map((field, index) => (
        <RowSection key={field.id}>
          <View style={styles.heading}>
            <Text role="heading" variant="strong">{`Map ${index + 1}`}</Text>
            {fields.length > 1 && (
              <RemoveMapButton form={form} index={index} onRemove={() => remove(index)} />
            )}
          </View>
          <MapFields form={form} index={index} />
        </RowSection>
      ))}
      <Button variant="secondary" label="Add map" icon={Plus} onPress={() => append(EMPTY_MAP)} />
    </Section>
  );
}

interface MapProps {
  form: ProfileFormState;
  index: number;
}

function MapFields({ form: { control }, index }: MapProps): ReactNode {
  const provider = useWatch({ control, name: 'provider' });
  const { label, hint, inputMode } = PROVIDERS[provider].fields.mapId;
  return (
    <View style={styles.fields}>
      <FormTextField
        control={control}
        name={`maps.${index}.mapId`}
        label={label}
        hint={hint}
        inputMode={inputMode}
        autoCapitalize="none"
      />
      <FormTextField
        control={control}
        name={`maps.${index}.displayName`}
        label="Display name"
        placeholder="Optional"
      />
      <FormTextField
        control={control}
        name={`maps.${index}.annotationsUrl`}
        label="Annotations URL"
        placeholder="Optional"
        hint="A JSON file of labeled positions. It is downloaded without your credentials."
        inputMode="url"
        autoCapitalize="none"
      />
    </View>
  );
}

function RemoveMapButton({
  form,
  index,
  onRemove,
}: MapProps & { onRemove: () => void }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);

  function requestRemoval(): void {
    const hasContent = Object.values(form.getValues(`maps.${index}`)).some(Boolean);
    if (hasContent) setIsConfirming(true);
    else onRemove();
  }

  return (
    <>
      <IconButton label={`Remove map ${index + 1}`} icon={X} onPress={requestRemoval} />
      {isConfirming && (
        <Dialog
          isDestructive
          title="Remove this map?"
          message="When you save, its annotations are deleted from this phone too."
          confirmLabel="Remove"
          onConfirm={onRemove}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  fields: { padding: SPACING.md, gap: SPACING.md },
});
