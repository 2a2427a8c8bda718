import { openDatabaseAsync } from 'expo-sqlite';

const DATABASE_NAME = 'oakrise.db';

export const openConnection = () => openDatabaseAsync(DATABASE_NAME);
