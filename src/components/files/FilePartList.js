import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { sizes, spacing } from '../../theme';
import Card from '../common/Card';
import Divider from '../common/Divider';
import IconButton from '../common/IconButton';
import FileRow from './FileRow';

const DIVIDER_INSET = sizes.tileSize + 2 * spacing.md;

/** The chosen file, or the chosen photos as pages that can be reordered and removed. */
export default function FilePartList({ parts, onMove, onRemove }) {
  const { t } = useTranslation();
  const hasPages = parts.length > 1;
  return (
    <Card>
      {parts.map((part, index) => {
        const number = index + 1;
        const fileTitle = part.suggestedTitle ?? t('files.field.newFile');
        return (
          <Fragment key={part.fileKey}>
            {index > 0 && <Divider inset={DIVIDER_INSET} />}
            <FileRow
              file={part}
              isPage={hasPages}
              title={hasPages ? t('files.field.page', { number }) : fileTitle}
            >
              {hasPages && (
                <>
                  <IconButton
                    variant="plain"
                    icon="arrow-up"
                    iconSize={sizes.iconMedium}
                    label={t('files.field.movePageUp', { number })}
                    disabled={index === 0}
                    onPress={() => onMove(index, -1)}
                  />
                  <IconButton
                    variant="plain"
                    icon="arrow-down"
                    iconSize={sizes.iconMedium}
                    label={t('files.field.movePageDown', { number })}
                    disabled={number === parts.length}
                    onPress={() => onMove(index, 1)}
                  />
                </>
              )}
              <IconButton
                variant="plain"
                icon="trash-outline"
                iconSize={sizes.iconMedium}
                color="danger"
                label={t(hasPages ? 'files.field.removePage' : 'files.field.removeFile', {
                  number,
                })}
                onPress={() => onRemove(index)}
              />
            </FileRow>
          </Fragment>
        );
      })}
    </Card>
  );
}
