import MapPin from 'lucide-react-native/icons/map-pin';
import Tag from 'lucide-react-native/icons/tag';

export const GROUP_GLYPHS = { category: Tag, location: MapPin };
