import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';

import { labelCopy } from '@/i18n/places';
import { Button } from '@/ui/Button';

import type { PlaceParams } from '../items/links';

/** With a place, that one and its boxes start out chosen. */
export function LabelsButton(params: PlaceParams): ReactElement {
  return (
    <Button
      variant="plain"
      icon={QrCode}
      label={labelCopy.title}
      onPress={() => router.push({ pathname: '/labels', params })}
    />
  );
}
