import type { CameraView } from 'expo-camera';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useRef, useState, type ReactElement } from 'react';

import type { Source } from '@/actions/capture/intake';
import { useAction } from '@/hooks/useAction';
import { captureCopy } from '@/i18n/capture';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';

import { Viewfinder } from './Viewfinder';

const copy = captureCopy.camera;

/** The camera and its shutter, with the gallery on offer whatever becomes of the camera. */
export function PhotoTaker({
  onSource,
}: {
  onSource: (source: Source) => Promise<void>;
}): ReactElement {
  const camera = useRef<CameraView>(null);
  const [ready, setReady] = useState(false);
  const { run, busy } = useAction();

  async function shoot(): Promise<void> {
    const picture = await camera.current?.takePictureAsync({ quality: 0.92, imageType: 'jpg' });
    if (picture) await onSource({ from: 'camera', uri: picture.uri });
  }

  return (
    <>
      <Viewfinder purpose="photo" ref={camera} onCameraReady={() => setReady(true)}>
        <Button
          icon={Camera}
          label={copy.take}
          disabled={!ready}
          busy={busy}
          onPress={() => void run(shoot)}
        />
      </Viewfinder>
      <Button
        variant="secondary"
        icon={Images}
        label={copy.gallery}
        disabled={busy}
        onPress={() => void run(() => onSource({ from: 'gallery' }))}
      />
    </>
  );
}

interface CameraSheetProps {
  title: string;
  /** Resolves to whether anything was added, which closes the sheet. */
  add: (source: Source) => Promise<boolean>;
  onClose: () => void;
}

export function CameraSheet({ title, add, onClose }: CameraSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <PhotoTaker
        onSource={async (source) => {
          if (await add(source)) onClose();
        }}
      />
    </Sheet>
  );
}
