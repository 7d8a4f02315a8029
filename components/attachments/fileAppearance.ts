import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Video from 'lucide-react-native/icons/video';
import WifiOff from 'lucide-react-native/icons/wifi-off';

export const FILE_KIND_ICONS = { image: Image, video: Video, audio: Mic, document: FileText };

export const LOAD_FAILURE_ICONS = { offline: WifiOff, error: RotateCw };
