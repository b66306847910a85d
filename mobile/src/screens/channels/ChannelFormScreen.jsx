import { CHANNEL_KINDS, channelFormSchema } from '@rentals/engine/channels/schemas.js';
import { useTranslation } from 'react-i18next';

import {
  Card,
  PercentField,
  Screen,
  Section,
  SelectField,
  SubmitButton,
  SwitchField,
  TextField,
  useSchemaForm,
} from '../../components/index.js';
import { channelActions } from '../../store/channelsActions.js';
import { useCatalog, useRecord } from '../../store/index.js';

function valuesOf(saved, units) {
  const codes = Object.entries(saved?.unitCodes ?? {});
  return {
    url: '',
    password: '',
    kind: saved?.kind ?? 'channelManager',
    name: saved?.name ?? '',
    unitId: saved?.unitId ?? (units.length === 1 ? units[0].id : ''),
    username: saved?.username ?? '',
    hotelCode: saved?.hotelCode ?? '',
    rooms: units.map(({ id }) => ({
      unitId: id,
      code: codes.find(([, unitId]) => unitId === id)?.[0] ?? '',
    })),
    commissionPercent: String(saved?.commissionPercent ?? ''),
    collectsTouristTax: saved?.collectsTouristTax ?? false,
  };
}

export function ChannelFormScreen({ navigation, route }) {
  const { t } = useTranslation('channels');
  const { id, protocol = 'ical' } = route.params ?? {};
  const { units } = useCatalog();
  const saved = useRecord('channels', id);
  const form = useSchemaForm({
    schema: channelFormSchema(protocol, !saved),
    defaultValues: valuesOf(saved, units),
  });
  const isFeed = protocol === 'ical';
  const kept = saved?.host ? t('form.kept') : undefined;

  async function save(values) {
    const channel = await channelActions.save({ ...values, id, protocol });
    // The channel is saved either way, and its own screen tells how the first poll went.
    await channelActions.sync(channel.id).catch(() => {});
    if (saved) navigation.goBack();
    else navigation.replace('Channel', { id: channel.id });
  }

  return (
    <Screen
      title={saved?.name ?? t(`protocol.${protocol}`)}
      footer={
        <SubmitButton
          form={form}
          onSubmit={save}
          label={saved ? t('common:save') : t('form.connect')}
        />
      }>
      <Card>
        {isFeed && !saved && (
          <SelectField
            form={form}
            name="unitId"
            label={t('form.unit')}
            options={units.map((unit) => ({ value: unit.id, label: unit.name }))}
          />
        )}
        <TextField
          form={form}
          name="url"
          variant="url"
          label={t(`form.url.${protocol}`)}
          hint={kept ?? t(`form.urlHint.${protocol}`)}
        />
        {!isFeed && (
          <>
            <TextField form={form} name="username" variant="verbatim" label={t('form.username')} />
            <TextField
              form={form}
              name="password"
              variant="password"
              label={t('form.password')}
              hint={kept}
            />
            <TextField
              form={form}
              name="hotelCode"
              variant="verbatim"
              label={t('form.hotelCode')}
            />
          </>
        )}
      </Card>
      {!isFeed && (
        <Section title={t('form.roomCodes')} hint={t('form.roomCodesHint')}>
          <Card>
            {units.map((unit, index) => (
              <TextField
                key={unit.id}
                form={form}
                name={`rooms.${index}.code`}
                variant="verbatim"
                label={unit.name}
              />
            ))}
          </Card>
        </Section>
      )}
      <Section title={t('common:optional')}>
        <Card>
          <PercentField
            form={form}
            name="commissionPercent"
            label={t('form.commission')}
            hint={t('form.commissionHint')}
          />
          <SwitchField form={form} name="collectsTouristTax" label={t('form.collectsTouristTax')} />
          <TextField form={form} name="name" label={t('form.name')} />
          <SelectField
            form={form}
            name="kind"
            label={t('form.kind')}
            options={CHANNEL_KINDS.map((value) => ({ value, label: t(`kind.${value}`) }))}
          />
        </Card>
      </Section>
    </Screen>
  );
}
