import { act, renderHook, screen } from '@testing-library/react-native';

import { advanceTime } from '../../test/userActions';
import { COLORS } from '../constants/theme';
import { useShowSnackbar } from '../context/SnackbarContext';
import { ThemeContext } from '../context/ThemeContext';
import { applyLocale } from '../i18n/applyLocale';
import { SnackbarProvider } from './SnackbarProvider';

function Providers({ children }) {
  return (
    <ThemeContext value={{ colors: COLORS.light, isMotionReduced: true }}>
      <SnackbarProvider>{children}</SnackbarProvider>
    </ThemeContext>
  );
}

describe('when a thumb moves during a tap on Undo', () => {
  beforeEach(async () => {
    applyLocale('en');
    const { result } = renderHook(useShowSnackbar, { wrapper: Providers });
    act(() => result.current('Saved', { onUndo: jest.fn() }));
    await advanceTime(100);
  });

  it('the button keeps the touch', () => {
    const { onResponderTerminationRequest } = screen.getByRole('button', { name: 'Undo' }).props;

    expect(onResponderTerminationRequest()).toBe(false);
  });

  it('the snackbar still times out', async () => {
    // React Native grants the touch to the container before it asks the button.
    const { onResponderGrant } = screen.getByTestId('toastAnimatedContainer').props;
    onResponderGrant({ touchHistory: { touchBank: [] } });

    await advanceTime(8000);

    expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
  });
});
