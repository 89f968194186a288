import { useState } from 'react';
import { View } from 'react-native';

import { Button, Notice } from '@/components';
import { useMediaInfoQuery } from '@/data/endpoints/capture';

import { A4_SHAPE, PagePicture, type Spot } from './PagePicture';

const MAX_PAGES = 50;

/** Every page of one file. The server does not count pages, so each one that loads is followed by a try at the next. */
export function FilePages({ fileKey, width, spot }: { fileKey: string; width: number; spot?: Spot }) {
  const { data: info } = useMediaInfoQuery(fileKey);
  const [shapes, setShapes] = useState<number[]>([]);
  const [ended, setEnded] = useState(false);

  if (ended && shapes.length === 0) {
    return (
      <View style={{ width }}>
        <Notice tone="waiting" message="This file could not be shown. You can still share it.">
          <Button label="Try again" variant="outlined" size="small" onPress={() => setEnded(false)} />
        </Notice>
      </View>
    );
  }
  const mostPages = !info || info.mediaType.startsWith('image/') ? 1 : MAX_PAGES;
  const count = Math.min(mostPages, shapes.length + (ended ? 0 : 1));
  return Array.from({ length: count }, (_, index) => (
    <PagePicture
      key={index}
      fileKey={fileKey}
      page={index + 1}
      width={width}
      shape={shapes[index] ?? A4_SHAPE}
      mark={spot?.fileKey === fileKey && spot.page === index + 1 ? spot.box : undefined}
      onShape={(shape) => setShapes((known) => (known.length === index ? [...known, shape] : known))}
      onError={() => setEnded(true)}
    />
  ));
}
