/** Preloaded into the server's process: answers each IPC message with the peak RSS, in bytes. */
process.on('message', () => process.send?.(process.resourceUsage().maxRSS * 1024));
process.channel?.unref();
