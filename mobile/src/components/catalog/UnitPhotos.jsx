import { MAX_PHOTOS } from '@rentals/engine';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { pickPhotos, shrinkPhoto } from '../../services/photos.js';
import { deletePhoto, makeCover, uploadPhoto } from '../../store/catalogActions.js';
import { useIsOnline } from '../../store/index.js';
import { Button, Card, choose, Pill, Stack, Tappable, Text, useAction } from '../index.js';
import { UnitPhoto } from './UnitPhoto';

export function UnitPhotos({ unit }) {
  const { t } = useTranslation('catalog');
  const online = useIsOnline();
  const room = MAX_PHOTOS - unit.photos.length;

  async function add() {
    for (const picked of await pickPhotos(room)) {
      await uploadPhoto(unit.id, await shrinkPhoto(picked));
    }
  }

  const manage = useAction(async (id, index) => {
    const cover = { value: makeCover, icon: 'star-outline', label: t('photos.makeCover') };
    const remove = {
      value: deletePhoto,
      icon: 'trash-can-outline',
      label: t('photos.delete'),
      destructive: true,
    };
    const change = await choose({
      title: t('photos.number', { number: index + 1 }),
      options: index === 0 ? [remove] : [cover, remove],
    });
    await change?.(id);
  });

  return (
    <Card gap={12}>
      {unit.photos.length === 0 ? (
        <Text color="ink-soft">{t('photos.none')}</Text>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={{ marginHorizontal: -16 }}
          contentContainerStyle={{ gap: 8, paddingHorizontal: 16 }}>
          {unit.photos.map((id, index) => (
            <Tappable
              key={id}
              label={index === 0 ? t('photos.cover') : t('photos.number', { number: index + 1 })}
              onPress={() => void manage.run(id, index)}>
              <UnitPhoto id={id} width={200} height={140} />
              {index === 0 && (
                <Stack position="absolute" top={8} left={8}>
                  <Pill tone="warm" icon="star" label={t('photos.cover')} />
                </Stack>
              )}
            </Tappable>
          ))}
        </ScrollView>
      )}
      {room > 0 && (
        <Button
          compact
          variant="soft"
          icon="image-plus"
          label={online ? t('photos.add') : t('photos.offline')}
          disabled={!online}
          onPress={add}
        />
      )}
    </Card>
  );
}
