// Per-weight imports keep the package's other weights out of the bundle.
import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import { Onest_700Bold } from '@expo-google-fonts/onest/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

export const FONTS = { Onest_400Regular, Onest_600SemiBold, Onest_700Bold, ...Ionicons.font };
