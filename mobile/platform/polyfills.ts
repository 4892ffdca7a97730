// Hermes lacks the plural rules that Arabic needs, and the random source that uuid needs.
import 'intl-pluralrules';
import { getRandomValues } from 'expo-crypto';

globalThis.crypto ??= { getRandomValues } as Crypto;
