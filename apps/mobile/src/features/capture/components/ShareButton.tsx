import Share from 'lucide-react-native/icons/share';

import { RoundButton, flash } from '@/components';
import { useMediaSource } from '@/data';
import { useMediaInfoQuery } from '@/data/endpoints/capture';
import { shareFile } from '@/platform/shareFile';

/** Shares a file as it was uploaded. */
export function ShareButton({ fileKey, label }: { fileKey: string; label: string }) {
  const source = useMediaSource(fileKey);
  const type = useMediaInfoQuery(fileKey).data?.mediaType;
  if (!source || !type) return null;
  const name = `document-${fileKey.slice(0, 8)}.${type.split('/')[1]}`;
  const share = () =>
    shareFile({ uri: source.uri, headers: source.headers, name, type }).catch(() =>
      flash.error('The file could not be shared. Try again.'),
    );
  return <RoundButton icon={Share} label={label} onPress={share} />;
}
