import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { AppTextInput } from '@/components/controls/AppTextInput';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { LocaleProvider } from '@/i18n/LocaleProvider';
import { ServicesContext } from '@/services/ServicesContext';
import { getColors } from '@/theme/colors';
import { ThemeProvider } from '@/theme/ThemeProvider';

import { createDevice } from '../support/device';

const { primary } = getColors('oasis', 'light');

function renderInput(platform, inputProps = {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  render(
    <ServicesContext value={createDevice()}>
      <LocaleProvider settings={DEFAULT_SETTINGS}>
        <ThemeProvider themeId="oasis" colorScheme="light">
          <AppTextInput label="Text" value="" {...inputProps} />
        </ThemeProvider>
      </LocaleProvider>
    </ServicesContext>,
  );
  return screen.getByLabelText('Text');
}

test("the iOS caret has the theme's colour", () => {
  expect(renderInput('ios')).toHaveProp('selectionColor', primary);
});

test('the Android selection is translucent, so the selected text stays readable', () => {
  expect(renderInput('android')).toHaveProp('selectionColor', `${primary}40`);
});

test('iOS does not correct a single-line input', () => {
  expect(renderInput('ios')).toHaveProp('autoCorrect', false);
});

test('iOS corrects running text', () => {
  expect(renderInput('ios', { multiline: true })).toHaveProp('autoCorrect', true);
});
