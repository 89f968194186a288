import type { Arrival } from '@payables/domain';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import FileUp from 'lucide-react-native/icons/file-up';
import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import ScanText from 'lucide-react-native/icons/scan-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { PillProps } from '@/components';

export const sourceIcon = { upload: FileUp, mail: Mail, portal: Globe };

const HOW = { upload: 'Uploaded by', mail: 'Mailed by', portal: 'Sent through the portal by' };
export const arrivalNote = ({ source, sender }: Arrival) => `${HOW[source]} ${sender}`;

export const statePill: Record<Arrival['state'], PillProps> = {
  waiting: { label: 'In the queue', icon: Clock },
  reading: { label: 'Reading…', tone: 'info', icon: ScanText },
  read: { label: 'Read', tone: 'good', icon: Check },
  typed: { label: 'Filled in', tone: 'good', icon: Check },
  failed: { label: 'Not read', tone: 'waiting', icon: TriangleAlert },
};
