import { useState, type Ref } from 'react';
import { View } from 'react-native';

import { Button, Copy, Notice } from '@/components';
import { useMediaInfoQuery } from '@/data/endpoints/capture';
import { space } from '@/theme';

import { turnShape } from '../turning';
import { A4_SHAPE, PagePicture, type Spot } from './PagePicture';

/** Pages are drawn this far ahead of those that have loaded, so that a long file does not flood the server. */
const DRAWN_AHEAD = 2;

interface Props {
  fileKey: string;
  width: number;
  /** The quarter turns clockwise of a page, counted from 1. */
  quartersOf: (page: number) => number;
  spot?: Spot;
  markRef?: Ref<View>;
}

/** Every page of one file. */
export function FilePages({ fileKey, width, quartersOf, spot, markRef }: Props) {
  const count = useMediaInfoQuery(fileKey).data?.pageCount ?? 1;
  // Null for a page that failed.
  const [shapes, setShapes] = useState<Record<number, number | null | undefined>>({});
  const note = (page: number, shape: number | null | undefined) => setShapes((known) => ({ ...known, [page]: shape }));
  const drawnUpTo = Object.keys(shapes).length + DRAWN_AHEAD;

  return Array.from({ length: count }, (_, index) => {
    const page = index + 1;
    const mark = spot?.fileKey === fileKey && spot.page === page ? spot.box : undefined;
    return (
      <View key={page} style={{ width, gap: space.xs }}>
        {shapes[page] === null ? (
          <Notice tone="waiting" message="This page could not be shown. You can still share the file.">
            <Button label="Try again" variant="outlined" size="small" onPress={() => note(page, undefined)} />
          </Notice>
        ) : page <= drawnUpTo || mark ? (
          <PagePicture
            fileKey={fileKey}
            page={page}
            width={width}
            shape={shapes[page] ?? A4_SHAPE}
            quarters={quartersOf(page)}
            mark={mark}
            markRef={markRef}
            onShape={(shape) => note(page, shape)}
            onError={() => note(page, null)}
          />
        ) : (
          <View style={{ height: width * turnShape(shapes[1] ?? A4_SHAPE, quartersOf(1)) }} />
        )}
        {count > 1 && (
          <Copy variant="caption" muted center>
            Page {page} of {count}
          </Copy>
        )}
      </View>
    );
  });
}
