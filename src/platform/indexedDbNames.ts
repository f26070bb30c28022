export const DATABASE_NAME = "toido";
export const OBJECT_STORE_NAME = "values";
