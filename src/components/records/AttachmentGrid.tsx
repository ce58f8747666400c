import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';

import { defineStyles } from '../../context/AppThemeContext';
import type { AttachmentFile } from '../../domain/attachments';
import { useFileUri } from '../../hooks/useFileUri';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Touchable } from '../Touchable';

type AttachmentGridProps = { files: AttachmentFile[]; onRemove?(file: AttachmentFile): void };

/** Thumbnails with file names. Each opens the full-screen viewer. */
export function AttachmentGrid({ files, onRemove }: AttachmentGridProps): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  if (files.length === 0) return null;
  return (
    <Row wrap align="flex-start" style={styles.grid}>
      {files.map((file) => (
        <View key={file.id} style={styles.cell}>
          <Touchable
            aria-label={`Open ${file.fileName}`}
            onPress={() => navigation.navigate('AttachmentViewer', { file })}
            style={styles.button}
          >
            <Thumbnail path={file.thumbnailUri} />
            <AppText variant="small" color="onSurfaceVariant" numberOfLines={1} ellipsizeMode="middle">
              {file.fileName}
            </AppText>
          </Touchable>
          {onRemove && (
            <Touchable
              aria-label={`Remove ${file.fileName}`}
              onPress={() => onRemove(file)}
              style={styles.removeButton}
            >
              <View style={styles.removeBadge}>
                <Icon name="close" size={16} color="surface" />
              </View>
            </Touchable>
          )}
        </View>
      ))}
    </Row>
  );
}

function Thumbnail({ path }: { path: string | null }): ReactElement {
  const uri = useFileUri(path);
  return (
    <View aria-hidden style={useStyles().thumbnail}>
      <Icon name="document-attach" size={30} color="info" />
      {uri && <Image source={{ uri }} cachePolicy="memory" contentFit="cover" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const useStyles = defineStyles((theme) => ({
  grid: { margin: -SPACING.xs },
  cell: { width: '33.33%', padding: SPACING.xs },
  button: { gap: SPACING.xs },
  thumbnail: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: theme.divider,
    borderRadius: RADIUS.input,
    backgroundColor: theme.tones.info.container,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeBadge: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: theme.onSurface,
  },
}));
