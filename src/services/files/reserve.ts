import type { Disk, Place, Reserve } from './types';

const RESERVE: Place = { lifetime: 'reserve', name: 'room-to-delete' };
const RESERVE_BYTES = 4 * 1024 * 1024;
const TRIAL: Place = { lifetime: 'reserve', name: 'trial' };
const TRIAL_BYTES = 1024 * 1024;

export function reserveOn(disk: Disk): Reserve {
  const remove = (place: Place): Promise<void> => disk.remove(place).catch(() => undefined);

  /** Whether that much room could be taken. */
  async function occupy(place: Place, bytes: number): Promise<boolean> {
    try {
      if ((await disk.size(place)) === bytes) return true;
      await remove(place);
      const file = await disk.create(place);
      await file.write(new Uint8Array(bytes)).finally(file.close);
      return true;
    } catch {
      await remove(place);
      return false;
    }
  }

  return {
    keep: async () => void (await occupy(RESERVE, RESERVE_BYTES)),
    spend: () => remove(RESERVE),
    hasRoomBeside: () => occupy(TRIAL, TRIAL_BYTES).finally(() => remove(TRIAL)),
  };
}
