import { websiteSchema } from '@rentals/engine/website/schemas.js';
import { openBrowserAsync } from 'expo-web-browser';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  confirm,
  FormProblem,
  Notice,
  Row,
  Screen,
  toast,
  useSchemaForm,
} from '../../components/index.js';
import { PublishedCard } from '../../components/website/PublishedCard';
import { WebsiteFields } from '../../components/website/WebsiteFields';
import { useIsOnline, useServerAddress } from '../../store/index.js';
import {
  previewWebsite,
  publishWebsite,
  saveWebsite,
  unpublishWebsite,
  usePublicAddresses,
  useWebsite,
} from '../../store/websiteActions.js';

export function WebsiteScreen() {
  const { t } = useTranslation('website');
  const website = useWebsite();
  const { url, engineUrl } = usePublicAddresses(website.subdomain);
  const serverAddress = useServerAddress();
  const offline = !useIsOnline();
  const form = useSchemaForm({ schema: websiteSchema, defaultValues: website });
  const isLive = website.status === 'published';
  const { reset } = form;

  // Fields that the owner has not touched follow another device's edit, or a save would undo it.
  useEffect(() => reset(website, { keepDirtyValues: true, keepErrors: true }), [reset, website]);

  const save = form.submit(async (values) => {
    await saveWebsite(values);
    toast(t('common:saved'));
  });

  const publish = form.submit(async (values) => {
    await publishWebsite(values);
    toast(t('nowLive'));
  });

  // A preview saves nothing, so the form must stay marked as changed.
  const preview = form.handleSubmit(async (values) => {
    const { path } = await previewWebsite(values);
    await openBrowserAsync(serverAddress + path);
  });

  async function unpublish() {
    const question = { title: t('unpublishTitle'), message: t('unpublishMessage') };
    if (await confirm({ ...question, confirmLabel: t('unpublish'), destructive: true })) {
      await unpublishWebsite();
    }
  }

  const footer = (
    <>
      {offline ? (
        <Notice tone="caution" message={t('common:needsConnection')} />
      ) : (
        <FormProblem form={form} />
      )}
      <Row gap={8}>
        <Button grow variant="outline" label={t('preview')} disabled={offline} onPress={preview} />
        <Button
          grow
          label={t(isLive ? 'common:save' : 'publish')}
          disabled={offline}
          onPress={isLive ? save : publish}
        />
      </Row>
    </>
  );

  return (
    <Screen
      title={t('title')}
      subtitle={isLive ? undefined : t('draft')}
      actions={
        !isLive && (
          <Button
            compact
            variant="soft"
            label={t('common:save')}
            disabled={offline}
            onPress={save}
          />
        )
      }
      footer={footer}>
      {isLive && <PublishedCard url={url} />}
      <WebsiteFields form={form} engineSaved={website.engineOn} engineUrl={engineUrl} />
      {isLive && (
        <Button
          variant="destructive"
          label={t('unpublish')}
          disabled={offline}
          onPress={unpublish}
        />
      )}
    </Screen>
  );
}
