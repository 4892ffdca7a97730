import {} from './support';
