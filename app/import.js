export { FileImportScreen as default } from '../screens/fileImport/FileImportScreen.js';
