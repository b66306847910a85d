import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Spinner from 'react-native-loading-spinner-overlay';

import { useIsBusy } from '../../store/index.js';
import { useColors } from '../../theme/index.js';
import { Card, DialogName, LoadingState, Stack } from '../index.js';

const SLOW_MS = 1500;

function SpinnerOnceSlow() {
  const { t } = useTranslation('sync');
  const colors = useColors();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Spinner visible={isSlow} overlayColor={`${colors.scrim}8C`}>
      <Stack flex={1} alignItems="center" justifyContent="center">
        <DialogName label={t('slow')} />
        <Card padding={0}>
          <LoadingState message={t('slow')} />
        </Card>
      </Stack>
    </Spinner>
  );
}

/** Covers the screen while a call that the owner is waiting for takes long. */
export function SlowCallSpinner() {
  return useIsBusy() ? <SpinnerOnceSlow /> : null;
}
