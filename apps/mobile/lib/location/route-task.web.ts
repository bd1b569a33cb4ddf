// A browser has no background location. Its foreground watcher feeds the route.
export {};
