import { NavigationContext } from '@react-navigation/native';
import { Component, useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { reportCrash } from '../../services/crashReports.js';
import { Button, EmptyState, Stack } from '../index.js';

function CrashNotice({ onRetry }) {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);
  return (
    <Stack role="alert" flex={1} justifyContent="center" backgroundColor="page">
      <EmptyState icon="lifebuoy" tone="bad" title={t('crash.title')} message={t('crash.message')}>
        <Stack gap={8} minWidth={220}>
          {navigation?.canGoBack() && (
            <Button label={t('crash.back')} onPress={() => navigation.goBack()} />
          )}
          <Button variant="soft" icon="refresh" label={t('retry')} onPress={onRetry} />
        </Stack>
      </EmptyState>
    </Stack>
  );
}

/** Keeps a crash to what is inside it. React catches one only in a class. */
export class CrashGuard extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error) {
    reportCrash(error).catch(() => {});
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return <CrashNotice onRetry={() => this.setState({ crashed: false })} />;
  }
}

/** A navigator's `screenLayout`. */
export const guardScreen = ({ children }) => <CrashGuard>{children}</CrashGuard>;
