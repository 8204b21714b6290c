import { render } from '@testing-library/react-native';

import { ConfirmProvider, ToastProvider } from '@/components/ui';
import { LanguageProvider } from '@/lib/i18n';

function Providers({ children }) {
  return (
    <LanguageProvider initialPreference="en">
      <ConfirmProvider>
        <ToastProvider>{children}</ToastProvider>
      </ConfirmProvider>
    </LanguageProvider>
  );
}

export function renderInProviders(element) {
  return render(element, { wrapper: Providers });
}
