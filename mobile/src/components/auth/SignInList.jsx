import { useTranslation } from 'react-i18next';

import { endSignIn } from '../../store/authActions.js';
import { Button, confirm, ListRow, Pill, RowCard, useFormat } from '../index.js';

export function SignInList({ signIns, onEnded }) {
  const { t } = useTranslation('auth');
  const format = useFormat();

  async function end({ id, device }) {
    const sure = await confirm({
      title: t('devices.endTitle', { device }),
      message: t('devices.endMessage'),
      confirmLabel: t('devices.endConfirm'),
      destructive: true,
    });
    if (!sure) return;
    await endSignIn(id);
    await onEnded();
  }

  return (
    <RowCard>
      {signIns.map(({ id, device: named, createdAt, current }) => {
        const device = named || t('devices.unknown');
        return (
          <ListRow
            key={id}
            icon={/iOS|iPad|Android/.test(device) ? 'cellphone' : 'laptop'}
            title={device}
            subtitle={t('devices.since', { when: format.instant(createdAt) })}
            trailing={current && <Pill tone="good" label={t('devices.current')} />}
            action={
              !current && (
                <Button
                  compact
                  variant="destructive"
                  label={t('devices.end')}
                  onPress={() => end({ id, device })}
                />
              )
            }
          />
        );
      })}
    </RowCard>
  );
}
