// The phone's own FormData, which takes a file by its address. Import it before axios, which notes the global one.
global.FormData = require('react-native/Libraries/Network/FormData').default;
