// Declares the `toHaveAnimatedStyle` matcher.
import 'react-native-reanimated/lib/typescript/jestUtils/index.native';
