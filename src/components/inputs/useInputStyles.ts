import { defineStyles } from '../../context/AppThemeContext';
import { RADIUS, TEXT_VARIANTS } from '../../theme';

const { fontFamily, fontSize } = TEXT_VARIANTS.bodyMedium;

/** The box and the text of every input. */
export const useInputStyles = defineStyles((theme) => ({
  box: {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: 13,
    borderWidth: 1,
    borderRadius: RADIUS.input,
    borderColor: theme.inputOutline,
    backgroundColor: theme.page,
  },
  invalidBox: { borderColor: theme.tones.critical.foreground },
  text: { fontFamily, fontSize, color: theme.onSurface },
}));
