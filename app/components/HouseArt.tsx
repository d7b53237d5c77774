import { View } from 'react-native';

/** A kindergarten on a sunny hill, drawn with views so that it costs no download. */
export default function HouseArt() {
  return (
    <View className="h-[200px] w-[200px] overflow-hidden rounded-full bg-cyan-tint">
      <View className="absolute left-[126px] top-[18px] h-14 w-14 rounded-full bg-sun/40" />
      <View className="absolute left-[134px] top-[26px] h-10 w-10 rounded-full bg-sun" />
      <View className="absolute left-[26px] top-[50px] h-4 w-12 rounded-full bg-white" />
      <View className="absolute left-[37px] top-[41px] h-6 w-6 rounded-full bg-white" />
      <View className="absolute -left-24 top-[136px] h-64 w-64 rounded-full bg-green-300" />
      <View className="absolute left-[27px] top-[118px] h-7 w-1.5 rounded-sm bg-amber-ink" />
      <View className="absolute left-3 top-[90px] h-9 w-9 rounded-full bg-green-600" />
      <View className="absolute -left-4 top-[148px] h-80 w-80 rounded-full bg-green-400" />
      <View className="absolute left-[60px] top-[96px] h-[66px] w-[92px] rounded-b-lg bg-honey" />
      <View className="absolute left-[48px] top-[52px] border-x-[58px] border-b-[46px] border-x-transparent border-b-pink-from" />
      <View className="absolute left-[99px] top-[73px] h-3.5 w-3.5 rounded-full bg-white" />
      <View className="absolute left-[69px] top-[110px] h-5 w-5 rounded-md bg-white" />
      <View className="absolute left-[123px] top-[110px] h-5 w-5 rounded-md bg-white" />
      <View className="absolute left-[95px] top-[126px] h-9 w-[22px] rounded-t-full bg-pink-from" />
      <View className="absolute left-[93px] top-[162px] h-10 w-[26px] bg-amber-tint" />
    </View>
  );
}
