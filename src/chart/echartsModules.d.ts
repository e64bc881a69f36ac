// These entry points only register themselves, and echarts ships no types for them.
declare module 'echarts/lib/*';
