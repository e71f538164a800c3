import 'expo-router/entry';
// The system may start the app for background work alone, without mounting any route.
import '@/providers/backgroundWork';
