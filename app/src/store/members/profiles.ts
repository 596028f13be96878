import type { Me } from '@foyer/core/members/account';
import type { ProfileView } from '@foyer/core/members/contacts';
import type { DirectoryQuery, Profile, ProfileInput } from '@foyer/core/members/profile';

import { bytesOf, jpegAddress } from '@/services/members/photos';

import { membersApi, pagedList } from './api';

export type DirectoryFilter = Pick<DirectoryQuery, 'q' | 'company' | 'category'>;

export const {
  useMeQuery,
  useMyProfileQuery,
  useSaveProfileMutation,
  useDeleteProfileMutation,
  useSetPhotoMutation,
  usePhotoQuery,
  useDirectoryInfiniteQuery,
  useMemberQuery,
} = membersApi.injectEndpoints({
  endpoints: build => ({
    me: build.query<Me, void>({
      query: () => ({ url: '/me' }),
      providesTags: ['Profile', 'Contacts', 'Threads'],
    }),
    myProfile: build.query<Profile, void>({
      query: () => ({ url: '/profile' }),
      providesTags: ['Profile'],
    }),
    saveProfile: build.mutation<Profile, ProfileInput>({
      query: data => ({ url: '/profile', method: 'PUT', data }),
      invalidatesTags: saved => (saved ? ['Profile'] : []),
    }),
    deleteProfile: build.mutation<unknown, void>({
      query: () => ({ url: '/profile', method: 'DELETE' }),
      invalidatesTags: ['Profile', 'Contacts'],
    }),
    /** Takes the picture in Base64; without one it removes the photo. */
    setPhoto: build.mutation<Profile, string | undefined>({
      query: base64 => ({
        url: '/profile/photo',
        method: base64 ? 'PUT' : 'DELETE',
        ...(base64 && {
          data: bytesOf(base64),
          headers: { 'Content-Type': 'application/octet-stream' },
        }),
      }),
      invalidatesTags: saved => (saved ? ['Profile'] : []),
    }),
    /** Fetched here and not by the image component, which would keep a copy on the disk. */
    photo: build.query<string, string>({
      query: url => ({ url, responseType: 'arraybuffer' }),
      transformResponse: jpegAddress,
      // Until sign-out: a new photo has a new address.
      keepUnusedDataFor: Infinity,
    }),
    directory: build.infiniteQuery<Profile[], DirectoryFilter, number>({
      ...pagedList<DirectoryFilter>('/directory'),
      providesTags: ['Contacts'],
    }),
    member: build.query<ProfileView, string>({
      query: id => ({ url: `/profiles/${encodeURIComponent(id)}` }),
      providesTags: ['Contacts'],
    }),
  }),
});
