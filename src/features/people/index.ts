export { PeopleSection } from './PeopleSection';
export { PersonEditor, StoredPersonEditor } from './PersonEditor';
export { PersonView } from './PersonView';
