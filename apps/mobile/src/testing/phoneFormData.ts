// A phone's own FormData, which takes a file as its URI. Import this first: axios notes the class as it loads.
global.FormData = require('react-native/Libraries/Network/FormData').default
