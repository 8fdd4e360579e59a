/** In a zip, the server reads the files that have such names. */
export const ACTIVITY_FILE_NAME = /\.(fit|gpx|tcx)(\.gz)?$/i;
export const ZIP_NAME = /\.zip$/i;
