import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { Image } from 'expo-image';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { colours, radius, sizes } from '../../../constants/theme';
import { useIsOffline } from '../../hooks/useStore';
import { common } from '../../i18n/common';
import { toastFailure } from '../../services/toast';
import { uploadPhoto } from '../../services/uploads';
import { asFailure, OFFLINE } from '../../utils/failure';
import { askForPhotos } from '../askForPhotos';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Thumbnail } from '../Picture';
import { Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, type FieldProps } from './Field';

/** A photo that is still only on the device is held as its URI, so that a draft keeps it too. */
export const isUploaded = (entry: string) => !entry.includes(':');

function Tile({ onRemove, children }: { onRemove(): void; children: ReactNode }) {
  return (
    <View style={styles.tile}>
      {children}
      <Touchable aria-label={common('removePhoto')} onPress={onRemove} style={styles.remove}>
        <View style={styles.cross}>
          <Icon icon={faXmark} size={13} colour="onFill" />
        </View>
      </Touchable>
    </View>
  );
}

interface UploadingProps {
  uri: string;
  onStart(work: Promise<unknown>): void;
  onUploaded(key: string): void;
}

function Uploading({ uri, onStart, onUploaded }: UploadingProps) {
  const [progress, setProgress] = useState<number | 'failed'>(0);
  const isOffline = useIsOffline();
  const isSending = useRef(false);

  function start() {
    if (isSending.current) return;
    isSending.current = true;
    const upload = uploadPhoto(uri, setProgress).then(
      ({ key }) => onUploaded(key),
      (failure: unknown) => {
        isSending.current = false;
        setProgress('failed');
        if (asFailure(failure).code !== OFFLINE) toastFailure(failure);
      },
    );
    onStart(upload);
  }
  // At once, and again whenever the connection comes back.
  const startIfWorthIt = useEffectEvent(() => (progress !== 'failed' || !isOffline) && start());
  useEffect(() => void startIfWorthIt(), [isOffline]);

  return (
    <>
      <Image source={uri} accessibilityLabel="" style={styles.cover} />
      <View style={[styles.cover, styles.shade]}>
        {progress === 'failed' ? (
          <IconButton
            icon={faRotateRight}
            colour="onFill"
            label={common('retry')}
            onPress={start}
          />
        ) : (
          <Text variant="label" colour="onFill" role="progressbar" aria-label={common('loading')}>
            %{Math.round(progress * 100)}
          </Text>
        )}
      </View>
    </>
  );
}

/** A list of media keys. Photos upload as they are picked, and a submit waits for them. */
export function PhotosField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  most,
}: FieldProps<Values> & { most: number }) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const entries: string[] = value ?? [];
  // From the form, not from this render: several uploads can finish between two renders.
  const update = (change: (current: string[]) => string[]) =>
    onChange(change(form.getValues(name) ?? []));
  return (
    <Field
      label={label}
      hint={hint}
      error={error && (entries.every(isUploaded) ? error.message : common('photoFailed'))}
    >
      <Row wrap>
        {entries.map((entry) => (
          <Tile
            key={entry}
            onRemove={() => update((all) => all.filter((other) => other !== entry))}
          >
            {isUploaded(entry) ? (
              <Thumbnail photo={{ key: entry }} isPrivate />
            ) : (
              <Uploading
                uri={entry}
                onStart={form.waitFor}
                onUploaded={(key) =>
                  update((all) => all.map((other) => (other === entry ? key : other)))
                }
              />
            )}
          </Tile>
        ))}
        {entries.length < most && (
          <Touchable
            aria-label={common('addPhoto')}
            onPress={() =>
              askForPhotos(most - entries.length, (uris) => update((all) => [...all, ...uris]))
            }
            style={[styles.tile, styles.add]}
          >
            <Icon icon={faCamera} size={24} colour="brand" />
            <Text variant="label">
              {entries.length}/{most}
            </Text>
          </Touchable>
        )}
      </Row>
    </Field>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;
const styles = StyleSheet.create({
  tile: { width: sizes.thumbnail, height: sizes.thumbnail, borderRadius: radius.field },
  add: { ...centred, borderWidth: 1.5, borderStyle: 'dashed', borderColor: colours.fieldBorder },
  cover: { position: 'absolute', inset: 0, borderRadius: radius.field },
  shade: { ...centred, justifyContent: 'flex-end', backgroundColor: colours.scrim },
  remove: {
    ...centred,
    position: 'absolute',
    top: -10,
    right: -10,
    width: sizes.target,
    height: sizes.target,
  },
  cross: {
    ...centred,
    width: 22,
    height: 22,
    borderRadius: radius.round,
    backgroundColor: colours.text,
  },
});
