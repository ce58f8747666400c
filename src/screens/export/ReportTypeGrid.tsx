import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Icon, IconTile, playSelectionHaptic, Row, Touchable } from '../../components';
import { defineStyles } from '../../context/AppThemeContext';
import { REPORT_DEFINITIONS, REPORT_TYPES, type ReportType } from '../../domain/reports/reportOptions';
import { RADIUS, SPACING } from '../../theme';
import { REPORT_APPEARANCE } from './reportAppearance';

type ReportTypeGridProps = { value: ReportType; onChange(value: ReportType): void };

/** Two tiles to a line, or one where a label needs the width. */
export function ReportTypeGrid({ value, onChange }: ReportTypeGridProps): ReactElement {
  const styles = useStyles();

  function selectType(reportType: ReportType): void {
    if (reportType === value) return;
    playSelectionHaptic();
    onChange(reportType);
  }

  return (
    <Row role="radiogroup" aria-label="Report" wrap gap="sm" align="stretch">
      {REPORT_TYPES.map((reportType) => {
        const { label } = REPORT_DEFINITIONS[reportType];
        const isSelected = reportType === value;
        return (
          <Touchable
            key={reportType}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => selectType(reportType)}
            style={[styles.tile, isSelected && styles.selectedTile]}
          >
            <IconTile {...REPORT_APPEARANCE[reportType]} size={36} />
            <AppText variant="captionStrong" color={isSelected ? 'brand' : 'onSurface'}>
              {label}
            </AppText>
            <View style={styles.checkMark}>{isSelected && <Icon name="checkmark-circle" color="brand" />}</View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = defineStyles((theme) => ({
  tile: {
    flexGrow: 1,
    minWidth: '48%',
    maxWidth: '100%',
    gap: 6,
    padding: 10,
    borderWidth: 1,
    borderRadius: RADIUS.row,
    borderColor: theme.outline,
  },
  selectedTile: { borderColor: theme.tones.brand.foreground, backgroundColor: theme.tones.brand.container },
  checkMark: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
}));
