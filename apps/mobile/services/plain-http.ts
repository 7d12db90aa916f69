// Only a browser holds features back on a plain `http` address.
export {};
