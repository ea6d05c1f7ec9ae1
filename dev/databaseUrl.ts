const LOCAL_DATABASE_URL = 'postgres://starthread:starthread@127.0.0.1:5432/starthread';

/** The database for development, and the one from which tests create their own. */
export const developmentDatabaseUrl = process.env.DATABASE_URL || LOCAL_DATABASE_URL;
