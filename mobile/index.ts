// Before any schema is built.
import './src/lib/no-eval';
import 'expo-router/entry';
