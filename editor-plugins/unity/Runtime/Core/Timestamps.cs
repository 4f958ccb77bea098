using System;

namespace ArFieldToolkit.Replay
{
    internal static class Timestamps
    {
        /// <summary>Counts the sorted timestamps at or before <c>timeUs</c>.</summary>
        public static int CountUntil(long timeUs, int count, Func<int, long> getTimestampUs)
        {
            int low = 0;
            int high = count;
            while (low < high)
            {
                int middle = (low + high) / 2;
                if (getTimestampUs(middle) <= timeUs) low = middle + 1;
                else high = middle;
            }
            return low;
        }
    }
}
